import { create } from 'zustand';
import * as parts from './onDemandParts';

export type Parts = typeof parts;

export interface PartsState {
  parts?: Parts;
  failed?: boolean;
}

/** The installed app holds all of its code. */
export const useParts = create<PartsState>(() => ({ parts }));

export function fetchParts(): void {}
