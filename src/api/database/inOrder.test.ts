import { newDevice } from '../../../test/journal';
import { disk } from '../../../test/standIns/opSqlite';

const keep = (sql, name) => sql.run(`INSERT INTO device VALUES (?, '1')`, [name]);
const kept = journal => journal.read(sql => sql.json('SELECT json_group_array(name) FROM device'));

test('no write outlives one that made SQLite roll back by itself', async () => {
  const { journal } = newDevice();
  const writing = journal.write(({ sql }) => {
    keep(sql, 'before');
    sql.run(`INSERT OR ROLLBACK INTO device VALUES ('before', '2')`);
    keep(sql, 'after');
  });
  await expect(writing).rejects.toThrow('UNIQUE constraint failed');
  await journal.write(({ sql }) => keep(sql, 'next'));
  expect(await kept(journal)).toEqual(['next']);
});

test('no write runs if its transaction could not begin', async () => {
  const { journal } = newDevice();
  await journal.open();
  disk.failing = /^BEGIN/;
  await expect(journal.write(({ sql }) => keep(sql, 'alone'))).rejects.toThrow('full');
  expect(await kept(journal)).toEqual([]);
});

test('work that goes on after its transaction failed writes nothing', async () => {
  const { journal } = newDevice();
  let late;
  const writing = journal.write(({ sql }) => {
    late = sql;
    keep(sql, 'early');
    throw new Error('Refused');
  });
  await expect(writing).rejects.toThrow('Refused');
  keep(late, 'late');
  expect(await kept(journal)).toEqual([]);
});
