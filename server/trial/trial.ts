// All that the command loads for local mode. The build keeps it in a file of its own.
import { addSampleData } from './sample/sample-data';

export { STAND_INS } from './stand-ins';

export function fillFirstRun(): Promise<void> {
  console.log('First run: adding sample data…');
  return addSampleData();
}
