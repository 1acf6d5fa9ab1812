import bookshop from './bookshop.jpg';
import cafeFront from './cafeFront.jpg';
import dinner from './dinner.jpg';
import espresso from './espresso.jpg';
import forestTrail from './forestTrail.jpg';
import jazzClub from './jazzClub.jpg';
import lakefront from './lakefront.jpg';
import latte from './latte.jpg';
import mountainLake from './mountainLake.jpg';
import pastries from './pastries.jpg';
import pourOver from './pourOver.jpg';
import rooftops from './rooftops.jpg';
import skyline from './skyline.jpg';
import latteSmall from './small/latte.jpg';
import mountainLakeSmall from './small/mountainLake.jpg';
import pastriesSmall from './small/pastries.jpg';
import skylineSmall from './small/skyline.jpg';
import tramSmall from './small/tram.jpg';
import terrace from './terrace.jpg';
import tram from './tram.jpg';
import windowSeat from './windowSeat.jpg';

export const SAMPLE_IMAGES = {
  bookshop,
  cafeFront,
  dinner,
  espresso,
  forestTrail,
  jazzClub,
  lakefront,
  latte,
  latteSmall,
  mountainLake,
  mountainLakeSmall,
  pastries,
  pastriesSmall,
  pourOver,
  rooftops,
  skyline,
  skylineSmall,
  terrace,
  tram,
  tramSmall,
  windowSeat,
};

export type SampleImageName = keyof typeof SAMPLE_IMAGES;
export type SampleImage = (typeof SAMPLE_IMAGES)[SampleImageName];
