import { createTestDatabase, query } from '../../test/support/postgres';
import { migrate } from './migrations';
import { createPool } from './pool';

test('servers that start together apply each migration once', async () => {
  const database = await createTestDatabase();
  const pools = Array.from({ length: 8 }, () => createPool(database.url));
  try {
    await Promise.all(pools.map(migrate));
    const applied = await query(database.url, 'SELECT number FROM bank_migrations');
    expect(applied).toEqual([{ number: 1 }]);
  } finally {
    await Promise.all(pools.map(pool => pool.end()));
    await database.drop();
  }
});
