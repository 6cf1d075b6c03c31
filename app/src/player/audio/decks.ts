const OVERLAP_SEC = 1;
/** An element reports its time four times a second, and the next one takes a moment to start. */
const HAND_OVER_SEC = OVERLAP_SEC + 0.75;
const FADE_STEP_MS = 10;

/** Safari lets an element play by itself only after a tap has touched it, so these are kept. */
let elements: [HTMLAudioElement, HTMLAudioElement] | undefined;

/**
 * Two audio elements. One that loops by itself falls silent for a moment at every turn, so each
 * turn starts on the other element and fades in over the end of the last.
 */
export class Decks {
  live: HTMLAudioElement;
  spare: HTMLAudioElement;
  private url = '';
  private volume = 1;
  private fade?: ReturnType<typeof setInterval>;

  constructor(private readonly onBlocked: () => void) {
    [this.live, this.spare] = elements ??= [new Audio(), new Audio()];
    this.empty();
  }

  load(url: string, positionSec: number, loop: boolean): void {
    this.endFade();
    this.live.loop = this.spare.loop = loop;
    this.live.src = url;
    if (positionSec > 0) this.live.currentTime = positionSec;
    if (loop) this.cue(url);
  }

  /** Readies the next turn, as soon as the spare element is free. */
  cue(url: string): void {
    this.url = url;
    if (this.fade) return;
    if (this.spare.getAttribute('src') === url && !this.spare.error) this.spare.currentTime = 0;
    else this.spare.src = url;
  }

  play(): void {
    // Any other rejection follows a pause, a new source or an error event.
    this.live.play().catch(({ name }: DOMException) => {
      if (name === 'NotAllowedError') this.onBlocked();
    });
  }

  pause(): void {
    this.live.pause();
    this.endFade();
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.mix();
  }

  /** Starts the next turn if it is due. When it cannot, the live element loops by itself. */
  handOver(): boolean {
    const { live, spare } = this;
    const due = live.loop && !live.paused && live.duration - live.currentTime <= HAND_OVER_SEC;
    // An iPhone keeps every element at full volume, so nothing can fade there.
    const able = spare.volume === 0 && spare.readyState >= spare.HAVE_FUTURE_DATA;
    if (!due || !able || this.fade) return false;
    [this.live, this.spare] = [spare, live];
    spare.playbackRate = live.playbackRate;
    this.fade = setInterval(() => this.mix(), FADE_STEP_MS);
    this.play();
    return true;
  }

  empty(): void {
    this.endFade();
    for (const element of [this.live, this.spare]) {
      element.removeAttribute('src');
      element.load();
    }
  }

  /** Sine and cosine keep the sum of the two equally loud throughout. */
  private mix(): void {
    const share = this.fade ? this.live.currentTime / OVERLAP_SEC : 1;
    if (this.fade && share >= 1) return this.endFade();
    this.live.volume = this.volume * Math.sin((share * Math.PI) / 2);
    this.spare.volume = this.fade ? this.volume * Math.cos((share * Math.PI) / 2) : 0;
  }

  private endFade(): void {
    if (!this.fade) return;
    clearInterval(this.fade);
    this.fade = undefined;
    this.spare.pause();
    this.mix();
    this.cue(this.url);
  }
}
