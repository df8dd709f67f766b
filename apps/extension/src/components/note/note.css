.tiptap {
  @apply space-y-1.5 leading-relaxed !outline-none [overflow-wrap:anywhere];
}

.tiptap :is(p, h1, h2, h3, h4, h5, h6) {
  unicode-bidi: plaintext;
}

.tiptap :is(h1, h2, h3, h4, h5, h6) {
  @apply text-section font-semibold;
}

.tiptap ul {
  @apply list-disc pl-5;
}

.tiptap ol {
  @apply list-decimal pl-6;
}

.tiptap blockquote {
  @apply border-l-2 border-accent pl-3 text-quiet;
}

.tiptap code {
  @apply rounded-sm bg-raised px-1 py-0.5 text-meta;
}

.tiptap a {
  @apply text-accentSoft underline;
}

.tiptap ul[data-type='taskList'] {
  @apply list-none pl-0;
}

.tiptap ul[data-type='taskList'] > li {
  @apply grid grid-cols-[auto_1fr] gap-2;
}

.tiptap .is-editor-empty:first-child::before {
  @apply pointer-events-none float-left h-0 text-quiet content-[attr(data-placeholder)];
}
