import { openAsync } from '@op-engineering/op-sqlite';
import { inOrder, type Execute } from './inOrder';

export interface Connection {
  execute: Execute;
  close(): Promise<void>;
}

export async function connect(file: string): Promise<Connection> {
  const db = await openAsync({ name: file });
  return {
    execute: inOrder(async (statement, params) => (await db.execute(statement, params)).rows),
    close: () => db.closeAsync(),
  };
}
