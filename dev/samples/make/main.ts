import { recordingJobs } from './audio/recordings';
import { soundJobs } from './audio/sounds';
import { dishJobs, landscapeJobs, portraitJobs, workoutJobs } from './covers/jobs';
import { clipJobs } from './video/clips';

const KINDS = {
  recordings: recordingJobs,
  sounds: soundJobs,
  clips: clipJobs,
  landscapes: landscapeJobs,
  workouts: workoutJobs,
  dishes: dishJobs,
  portraits: portraitJobs,
};

async function main([wantedKind, ...wantedNames]: string[]) {
  const jobs = Object.entries(KINDS)
    .filter(([kind]) => !wantedKind || kind === wantedKind)
    .flatMap(([, jobsOfKind]) => jobsOfKind())
    .filter(({ name }) => !wantedNames.length || wantedNames.includes(name));
  if (!jobs.length) {
    console.error(`Usage: npm run samples -w dev -- [${Object.keys(KINDS).join('|')}] [name…]`);
    process.exitCode = 1;
  }
  for (const { name, make } of jobs) {
    await make();
    console.log(name);
  }
}

void main(process.argv.slice(2));
