import { inject } from 'vitest';
import { POSTGRES_VARIABLE } from './postgres.ts';

process.env[POSTGRES_VARIABLE] = inject('postgresUrl');
