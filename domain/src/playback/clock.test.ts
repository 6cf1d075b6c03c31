import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceClock, runClock, seekClock, startClock } from './clock';

/** A clock beside a playhead that behaves as a real one does. */
function listener(loopSec: number | null = null, rate = 1) {
  let now = 0;
  let playhead = 0;
  let clock = runClock(startClock({ playedSec: 0, positionSec: 0, loopSec }), true, now);
  return {
    report: (position = playhead) => void (clock = advanceClock(clock, position, now, rate)),
    run: (running: boolean) => void (clock = runClock(clock, running, now)),
    wait: (seconds: number) => void (now += seconds * 1000),
    seek: (to: number) => void (clock = seekClock(clock, (playhead = to), now)),
    playUnreported(seconds: number) {
      this.wait(seconds / rate);
      playhead = (playhead + seconds) % (loopSec ?? Infinity);
    },
    play(seconds: number, reportEvery = 1) {
      for (let left = seconds; left > 0; left -= reportEvery) {
        this.playUnreported(Math.min(left, reportEvery));
        this.report();
      }
    },
    clock: () => clock,
  };
}

test('seeking to 9:30 of ten minutes and finishing counts 30 seconds', () => {
  const member = listener();
  member.seek(570);
  member.play(30);
  expect(member.clock()).toMatchObject({ playedSec: 30, positionSec: 600 });
});

test('three turns of ten-minute rain count 30 minutes', () => {
  const member = listener(600);
  member.play(1800, 7);
  expect(member.clock().playedSec).toBe(1800);
});

test('reports that are further apart than a turn of the loop lose nothing', () => {
  const member = listener(30);
  member.play(900, 100);
  expect(member.clock().playedSec).toBe(900);
});

test('a night that the laptop slept through adds nothing to a loop', () => {
  const member = listener(30);
  member.play(10);
  member.wait(8 * 3600);
  member.play(5);
  expect(member.clock().playedSec).toBe(15);
});

test('a jump that nobody announced is not counted, playing or after a long pause', () => {
  const member = listener();
  member.play(10);
  member.report(200);
  member.run(false);
  member.wait(3600);
  member.report(500);
  expect(member.clock()).toMatchObject({ playedSec: 10, positionSec: 500 });
});

test('what was played before a pause counts when it is reported after it', () => {
  const member = listener();
  member.playUnreported(60);
  member.run(false);
  member.wait(300);
  member.report();
  expect(member.clock().playedSec).toBe(60);
});

test('a report from before a seek neither counts nor moves the position back', () => {
  const member = listener();
  member.play(100);
  member.seek(85);
  member.report(100.4);
  expect(member.clock()).toMatchObject({ playedSec: 100, positionSec: 85 });
});

test('counts exactly what was played, whatever the seeks, pauses, speed and gaps', () => {
  const step = fc.record({
    action: fc.constantFrom('play', 'seek', 'pause'),
    seconds: fc.integer({ min: 1, max: 900 }),
    reportEvery: fc.constantFrom(0.25, 1, 45, 240),
  });
  const loop = fc.option(fc.integer({ min: 8, max: 600 }));
  fc.assert(
    fc.property(fc.array(step), loop, fc.constantFrom(1, 16), (steps, loopSec, rate) => {
      const member = listener(loopSec, rate);
      let heard = 0;
      for (const { action, seconds, reportEvery } of steps) {
        if (action === 'play') {
          member.play(seconds, reportEvery);
          heard += seconds;
        } else if (action === 'seek') {
          member.seek(seconds % (loopSec ?? Infinity));
        } else {
          member.run(false);
          member.wait(seconds);
          member.report();
          member.run(true);
        }
      }
      expect(member.clock().playedSec).toBeCloseTo(heard);
    }),
  );
});
