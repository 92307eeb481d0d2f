import { Poll } from '../model/poll.ts';
import { defineResource } from './document.ts';

export const pollsResource = defineResource(
  'polls',
  'Published opinion polls, by pollster and then latest first. They are never combined',
  Poll.array(),
);
