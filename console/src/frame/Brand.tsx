const LOGO = new URL('../../../app/public/logo.svg', import.meta.url).href;

export function Brand() {
  return (
    <span className="flex items-center gap-2.5 text-lg">
      <link rel="icon" href={LOGO} />
      <img src={LOGO} alt="" className="size-9" />
      <span>
        <span className="font-bold">Fernhour</span> <span className="text-muted">console</span>
      </span>
    </span>
  );
}
