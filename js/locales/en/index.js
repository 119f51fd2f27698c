import account from './account.json';
import article from './article.json';
import atlas from './atlas.json';
import bookmarks from './bookmarks.json';
import calculators from './calculators.json';
import camera from './camera.json';
import codes from './codes.json';
import common from './common.json';
import community from './community.json';
import ddx from './ddx.json';
import dryEye from './dryEye.json';
import editor from './editor.json';
import history from './history.json';
import home from './home.json';
import library from './library.json';
import me from './me.json';
import media from './media.json';
import patient from './patient.json';
import reference from './reference.json';
import search from './search.json';
import taxonomy from './taxonomy.json';
import tools from './tools.json';
import visionTests from './visionTests.json';

export const en = {
  account,
  article,
  atlas,
  bookmarks,
  calculators,
  camera,
  codes,
  common,
  community,
  ddx,
  dryEye,
  editor,
  history,
  home,
  library,
  me,
  media,
  patient,
  reference,
  search,
  taxonomy,
  tools,
  visionTests,
};
