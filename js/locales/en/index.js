import article from './article.json';
import bookmarks from './bookmarks.json';
import common from './common.json';
import history from './history.json';
import home from './home.json';
import me from './me.json';
import reference from './reference.json';
import search from './search.json';
import taxonomy from './taxonomy.json';
import tools from './tools.json';
import calculators from './calculators.json';
import dryEye from './dryEye.json';
import codes from './codes.json';
import account from './account.json';
import atlas from './atlas.json';
import library from './library.json';
import ddx from './ddx.json';
import visionTests from './visionTests.json';
import camera from './camera.json';
import media from './media.json';
import patient from './patient.json';
import community from './community.json';
import editor from './editor.json';
//IMPORTS

export const en = {
  article,
  bookmarks,
  common,
  history,
  home,
  me,
  reference,
  search,
  taxonomy,
  tools,
  calculators,
  dryEye,
  codes,
  account,
  atlas,
  library,
  ddx,
  visionTests,
  camera,
  media,
  patient,
  community,
  editor,
  //ENTRIES
};
