import { migrateDatabase } from '../database/migrate.js';
import { databaseEnvironmentSchema, parseEnvironment } from '../environment.js';

const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
await migrateDatabase(DATABASE_URL);
console.log('The database is up to date.');
