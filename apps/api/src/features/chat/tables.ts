import type { ChatAction, ChatMessage } from '@rung/contract';
import type { LastAnswer } from '@rung/writer';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, json, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { userReference } from '../accounts/tables.ts';

export const chatRole = pgEnum('chat_role', ['user', 'coach']);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    role: chatRole().notNull(),
    text: text().notNull(),
    citations: json().$type<ChatMessage['citations']>().notNull(),
    leadsToAdapting: boolean().notNull(),
    actions: json().$type<ChatAction[]>().notNull().default([]),
    suggestions: json().$type<string[]>().notNull().default([]),
    isEmergency: boolean().notNull().default(false),
    /** What an answer was about, for a follow-up to go on from. */
    context: json().$type<LastAnswer>(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  table => [index('chat_messages_thread').on(table.userId, table.position)],
);
