import { ADVISORIES } from '@offline-transit/timetable/contract';
import { fetchJson } from '@/core/backend';
import type { AdvisorySource } from '../domain/advisory';

export const backendAdvisories: AdvisorySource = () =>
  fetchJson('/advisories', ADVISORIES);
