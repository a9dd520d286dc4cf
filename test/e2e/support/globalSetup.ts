import { exportSite } from '../../../dev/exportSite';

/** Exports the dev entry, unless BAPGIL_SITE already names an exported directory. */
export default function globalSetup() {
  process.env.BAPGIL_SITE ||= exportSite();
}
