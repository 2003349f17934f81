import { createFakeDatabaseManager } from '../fakes/databaseManager';
import { defineStorageContract } from './storageContract';

describe('in-memory storage', () =>
  defineStorageContract(createFakeDatabaseManager));
