/* YouTube's rem is 10px, so sizes here are in pixels. */

/* The class is doubled to outweigh YouTube's own rule for the player's buttons. */
.cuepin-button.cuepin-button {
  @apply inline-flex items-center justify-center align-top;
}

.cuepin-button svg {
  @apply !size-[22px] fill-white !p-0;
  fill-rule: evenodd;
}

.cuepin-marks {
  @apply pointer-events-none absolute inset-0 z-40 overflow-x-clip;
}

.cuepin-mark {
  @apply absolute -inset-y-[2px] min-w-[5px] rounded-[2px] bg-accent;
}

.cuepin-card {
  @apply fixed inset-auto right-[16px] top-[72px] m-0 h-[324px] w-[368px] rounded-xl border border-solid border-line bg-card p-0 outline-none;
  color-scheme: dark;
}

.cuepin-notice {
  @apply fixed inset-x-0 bottom-auto top-[72px] mx-auto rounded-lg border border-solid border-line bg-card px-card py-[12px] font-sans text-row text-ink;
}
