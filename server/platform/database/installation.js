import { findRow, updateRow } from './rows.js';

// The table has one row: this database's mode, its signing key, and where its photos and journal are.

export const readInstallation = (ctx) => findRow(ctx, 'installation', { id: 1 });

export const updateInstallation = (ctx, changes) =>
  updateRow(ctx, 'installation', { id: 1 }, changes);
