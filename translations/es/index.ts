import type {Translation} from '..';
import {auth} from './auth';
import {boats} from './boats';
import {common} from './common';
import {csvImport} from './csv-import';
import {dataExport} from './data-export';
import {documents} from './documents';
import {engines} from './engines';
import {expenses} from './expenses';
import {files} from './files';
import {home} from './home';
import {maintenance} from './maintenance';
import {notifications} from './notifications';
import {photos} from './photos';
import {recovery} from './recovery';
import {settings} from './settings';
import {summaries} from './summaries';
import {sync} from './sync';
import {templates} from './templates';
import {trips} from './trips';
import {validation} from './validation';

export const es: Translation = {
  auth,
  boats,
  common,
  csvImport,
  dataExport,
  documents,
  engines,
  expenses,
  files,
  home,
  maintenance,
  notifications,
  photos,
  recovery,
  settings,
  summaries,
  sync,
  templates,
  trips,
  validation,
};
