import type {SampleMapBook} from '../types';
import {CHICAGO_COFFEE} from './chicagoCoffee';
import {CLIENT_OFFICES} from './clientOffices';
import {DATE_NIGHTS} from './dateNights';
import {LISBON_IN_MAY} from './lisbonInMay';
import {WEEKEND_HIKES} from './weekendHikes';

export const EVERYDAY_MAP_BOOKS: SampleMapBook[] = [
  CHICAGO_COFFEE,
  LISBON_IN_MAY,
  WEEKEND_HIKES,
  CLIENT_OFFICES,
  DATE_NIGHTS,
];
