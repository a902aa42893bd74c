import { TEMPORARY_DIRECTORY } from '@/actions/temporaryFiles';

export const listTemporaryFiles = (services) =>
  services.files.listDirectory(TEMPORARY_DIRECTORY);
