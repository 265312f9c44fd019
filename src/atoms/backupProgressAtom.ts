import {atom} from 'jotai';

import type {BackupProgress} from '@/models/backupProgress';

/** Null unless a manual or automatic backup is running. It outlives the screen that began it. */
export const backupProgressAtom = atom<BackupProgress | null>(null);
