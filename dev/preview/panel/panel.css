.desktop-layout {
  @apply flex flex-1 items-center justify-center gap-6 bg-surfaceMuted p-3;
}

.phone-frame {
  @apply box-content shrink-0 bg-surface;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid rgb(var(--color-scrim));
  border-radius: 32px;
}

.panel {
  @apply max-h-full overflow-y-auto rounded-panel bg-surface p-gutter font-regular text-caption text-text;
  width: 460px;
  scrollbar-width: thin;
}

#root > .panel {
  @apply mx-auto;
}

.panel :is(header, li) {
  @apply flex items-baseline justify-between gap-2;
}

.panel h1 {
  @apply font-bold text-title;
}

.panel h2 {
  @apply font-semibold text-headline;
}

.panel a {
  @apply font-semibold text-personal;
}

.panel p {
  @apply text-textSecondary;
}

.panel code {
  @apply whitespace-nowrap;
}

.panel section {
  @apply mt-3 flex flex-col gap-1.5 border-t border-border pt-3;
}

.panel li {
  @apply py-0.5;
}

.option-group {
  @apply flex items-center;
}

.option-group > span {
  @apply w-16 shrink-0 text-textSecondary;
}

.option-group > div {
  @apply flex flex-1 flex-wrap rounded-xl bg-surfaceMuted p-0.5;
}

.option-group label {
  @apply relative flex-1 whitespace-nowrap rounded-[10px] px-1 py-1 text-center font-medium text-textSecondary;
}

.option-group label:has(:checked) {
  @apply bg-primary text-onFill;
}

.option-group label:has(:focus-visible) {
  outline: auto;
}

.option-group input {
  @apply absolute inset-0 size-full cursor-pointer opacity-0;
}

.button-row {
  @apply mt-1 flex gap-2;
}

.button-row button {
  @apply grow rounded-xl bg-control px-3 py-2 font-semibold active:opacity-70;
}

.copyable {
  @apply select-all font-medium;
}

.pin-badge {
  @apply shrink-0 rounded-md bg-communityTint px-1.5 text-footnote text-community;
}

.sign-in-code {
  @apply font-bold text-headline tracking-widest;
}
