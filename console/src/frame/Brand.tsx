export function Brand() {
  return (
    <span className="flex items-center gap-2.5 text-lg">
      <span className="logo size-9 shrink-0" />
      <span>
        <span className="font-bold">Fernhour</span> <span className="text-muted">console</span>
      </span>
    </span>
  );
}
