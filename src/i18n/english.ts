import backup from './en/backup.json';
import camera from './en/camera.json';
import common from './en/common.json';
import editor from './en/editor.json';
import gif from './en/gif.json';
import library from './en/library.json';
import print from './en/print.json';
import review from './en/review.json';
import settings from './en/settings.json';

export const english = {
  ...common,
  ...camera,
  ...review,
  ...editor,
  ...library,
  ...gif,
  ...print,
  ...backup,
  ...settings,
};
