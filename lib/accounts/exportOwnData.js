import { forgetJson, saveJson } from '@/lib/device/saveJson';
import { onSessionEnd } from '@/stores/session';
import { fetchOwnData } from './service';

const FILE_NAME = 'my-data.json';
const forgetExport = () => forgetJson(FILE_NAME);

export async function exportOwnData() {
  const data = await fetchOwnData();
  onSessionEnd(forgetExport);
  await saveJson(FILE_NAME, data);
}
