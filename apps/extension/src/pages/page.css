@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  :root {
    color-scheme: dark;
    accent-color: theme(colors.accent);
    scrollbar-color: theme(colors.line) transparent;
  }

  * {
    @apply border-line;
    scrollbar-width: thin;
  }

  body {
    @apply bg-page font-sans text-row text-ink antialiased;
  }

  :focus-visible {
    @apply outline outline-2 -outline-offset-1 outline-accentSoft;
  }

  svg {
    @apply shrink-0;
  }
}

@layer components {
  /* For text that people wrote. Right-to-left words keep their order, and line up at the left. */
  .users-text {
    @apply text-left [overflow-wrap:anywhere] [unicode-bidi:plaintext];
  }

  /* Aligned left, a clamped right-to-left line would have its ellipsis outside the box. So the text
     aligns to its own start, in a box that shrinks to keep a short text at the left. */
  .users-text[class*='line-clamp'] {
    @apply w-fit max-w-full text-start;
  }

  .field {
    @apply min-h-10 w-full min-w-0 rounded-md border bg-card px-3 placeholder:text-quiet aria-[invalid=true]:border-danger;
  }
}
