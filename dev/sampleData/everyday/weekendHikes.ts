import type {SampleMapBook} from '../types';

export const WEEKEND_HIKES: SampleMapBook = {
  name: 'Weekend hikes',
  purpose: 'Trails worth the early alarm',
  color: 'Green',
  hoursSinceUpdate: 3 * 24,
  markers: [
    {
      title: 'Snow Lake',
      position: [47.4665, -121.449],
      icon: ['mountain', 'Blue'],
      note: 'Like a mirror before 9. Snow on the path until July.',
      tags: ['lake', 'views'],
      imageNames: ['mountainLake'],
    },
    {
      title: 'Twin Falls trail',
      position: [47.4447, -121.6975],
      icon: ['hiking', 'Green'],
      note: 'Ferns all the way, and even better after rain.',
      tags: ['easy', 'forest'],
      imageNames: ['forestTrail'],
    },
    {
      title: 'Rattlesnake Ledge',
      position: [47.436, -121.7785],
      icon: ['viewpoint', 'Orange'],
      note: 'The car park is full by 8.',
      tags: ['views'],
    },
    {
      title: 'Mount Si',
      position: [47.5076, -121.74],
      icon: ['mountain', 'Brown'],
      note: 'Five hours there and back. Take poles.',
      tags: ['steep', 'forest'],
    },
    {
      title: 'Middle Fork camp',
      position: [47.5535, -121.5375],
      icon: ['camping', 'Olive'],
      note: 'No signal. Bring water and firewood.',
      tags: ['forest', 'quiet'],
      imageNames: ['forestTrail'],
    },
    {
      title: 'Mason Lake',
      position: [47.425, -121.5535],
      icon: ['flag', 'Teal'],
      note: 'Next on the list.',
      tags: ['lake', 'steep'],
    },
    {
      title: 'Annette Lake',
      position: [47.359, -121.475],
      icon: ['hiking', 'Purple'],
      note: 'Lunch on the rocks by the outlet.',
      tags: ['lake'],
    },
  ],
};
