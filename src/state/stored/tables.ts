import * as z from 'zod/mini';
import { ONLY, Table, timestamp } from '../../services/storage/records';
import { PRO_TOOLS } from '../scene';

export const LABEL_STYLES = ['subscript', 'prime'] as const;
export const HIDDEN_STYLES = ['dashed', 'dotted', 'none'] as const;

const settings = z.object({
  labelStyle: z.enum(LABEL_STYLES),
  hiddenStyle: z.enum(HIDDEN_STYLES),
  /** Whether polyhedra open in the oblique drawing. */
  oblique: z.optional(z.boolean()),
});

export type Settings = z.infer<typeof settings>;

export const storedSettings = new Table('settings', settings, () => ONLY);

const trialUse = z.object({
  toolId: z.enum(PRO_TOOLS),
  state: z.enum(['unused', 'inUse', 'used']),
  startedAt: z.nullable(timestamp),
});

export type TrialUse = z.infer<typeof trialUse>;

export const trialUses = new Table('trialUse', trialUse, ({ toolId }) => toolId);

const quizAttempt = z.object({
  id: z.uuid(),
  shapeId: z.string(),
  /** The square whose opposite face was asked for, if that was the question. */
  asked: z.optional(z.int()),
  /** Whether the user said that the shape folds, or which square they said is opposite. */
  userAnswer: z.union([z.boolean(), z.int()]),
  correct: z.boolean(),
  at: timestamp,
});

export type QuizAttempt = z.infer<typeof quizAttempt>;

export const quizAttempts = new Table('quizAttempt', quizAttempt, ({ id }) => id);

const count = z.int().check(z.nonnegative());

/** Counts every answer ever given, while only the latest attempts are kept. */
const quizScore = z.object({ answered: count, correct: count });

export type QuizScore = z.infer<typeof quizScore>;

export const quizScores = new Table('quizScore', quizScore, () => ONLY);

export const PROBLEM_COUNT = 24;
export const PROBLEM_STATUSES = ['new', 'hintSeen', 'answered', 'solved'] as const;

export type ProblemStatus = (typeof PROBLEM_STATUSES)[number];

const problemProgress = z.object({
  problemId: z.int().check(z.gte(1), z.lte(PROBLEM_COUNT)),
  status: z.enum(PROBLEM_STATUSES),
  updatedAt: timestamp,
});

export type ProblemProgress = z.infer<typeof problemProgress>;

export const problemProgresses = new Table('problemProgress', problemProgress, ({ problemId }) => String(problemId));
