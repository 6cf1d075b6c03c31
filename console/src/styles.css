@import 'tailwindcss' source('.');
@import '../../app/theme.css';

@theme inline {
  --font-sans: 'Plus Jakarta Sans', system-ui, sans-serif;
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
}

@utility focus-ring {
  @apply outline-2 outline-offset-2 outline-accent-ink outline-solid;
}

@layer base {
  html {
    /* Keeps whatever has the focus clear of the top bar and the floating action bar. */
    scroll-padding-block: 80px 112px;
  }
  body {
    @apply bg-page text-base break-words text-ink antialiased;
    text-rendering: geometricPrecision;
    word-spacing: 1px;
  }
  * {
    @apply border-border;
  }
  :focus-visible {
    @apply focus-ring;
  }
  ::placeholder {
    @apply text-muted;
  }
  button:enabled,
  summary {
    @apply cursor-pointer;
  }
}

@layer components {
  .control {
    @apply min-h-11 w-full min-w-0 rounded-lg border border-outline bg-card px-3.5 py-2.5 -outline-offset-1 data-invalid:border-danger data-invalid:outline-danger;
  }
  /* iOS zooms in on a focused field with smaller text. */
  :is(input, textarea).control {
    @apply read-only:border-transparent read-only:bg-raised pointer-coarse:text-lg;
  }

  .text-link {
    @apply rounded-sm font-semibold text-accent-ink underline-offset-2 hover:underline;
  }

  .markdown {
    @apply space-y-3;
    :is(h1, h2, h3, h4, h5, h6) {
      @apply text-lg font-bold;
    }
    :is(ol, ul) {
      @apply space-y-2 pl-6 marker:font-bold marker:text-accent-ink;
      list-style: revert;
    }
    a {
      @apply text-accent-ink underline;
    }
    blockquote {
      @apply border-l-3 border-accent pl-3 text-muted;
    }
    pre {
      @apply whitespace-pre-wrap;
    }
  }

  .data-table {
    @apply w-full text-left;
    :is(th, td) {
      @apply px-3 py-2;
    }
    thead th {
      @apply text-sm font-semibold whitespace-nowrap text-muted;
    }
    tbody tr {
      @apply border-t;
    }
  }
}
