import { connect } from './connection';

test.each(['pow(2, 3)', 'FLOOR (1.5)', 'ln(2)', 'median(1)'])(
  '%s fails as on a phone, even with no row to compute it for',
  async call => {
    const { execute } = await connect(':memory:');
    await expect(execute(`SELECT ${call} WHERE 0`)).rejects.toThrow('no such function');
  },
);
