import { queryRow } from '../database/queries.js';

/** Returns undefined when `email` is taken. */
export const insertUser = (database, { email, passwordHash, region }) =>
  queryRow(
    database,
    `insert into users (email, password_hash, region) values ($1, $2, $3)
     on conflict (email) do nothing returning *`,
    [email, passwordHash, region],
  );

export const findUserById = (database, userId) =>
  queryRow(database, 'select * from users where id = $1', [userId]);

export const findUserByEmail = (database, email) =>
  queryRow(database, 'select * from users where email = $1', [email]);

export const updatePasswordHash = (database, userId, passwordHash) =>
  queryRow(database, 'update users set password_hash = $2 where id = $1 returning *', [
    userId,
    passwordHash,
  ]);

export const deleteUser = (database, userId) =>
  database.query('delete from users where id = $1', [userId]);
