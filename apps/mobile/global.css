@import "tailwindcss";
@import "uniwind";

@theme {
  /* Pixels, so that a larger text size enlarges text and not the space around it. */
  --spacing: 4px;
  --radius-cell: 2px;
  --radius-control: 8px;
  --radius-card: 16px;
  --radius-sheet: 24px;
  --container-column: 520px;
}

/* A drawing looks the same on both phones, so its paper and inks do not follow the theme. */
@theme static {
  --color-paper: #ffffff;
  --color-ink-black: #171717;
  --color-ink-red: #e8415a;
  --color-ink-orange: #ff8a4c;
  --color-ink-yellow: #f7c843;
  --color-ink-green: #2fb5a3;
  --color-ink-blue: #3f7fe8;
}

/* The frame is grey; colour belongs to the two partners. */
@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-card: #ffffff;
      --color-foreground: #0a0a0a;
      --color-muted-foreground: #666666;
      --color-primary: #171717;
      --color-primary-foreground: #fafafa;
      --color-muted: #f5f5f5;
      --color-border: #e5e5e5;
      --color-destructive: #d4000a;
      --color-first: #5fd0c5;
      --color-second: #ffa38f;
    }

    @variant dark {
      --color-background: #0a0a0a;
      --color-card: #121212;
      --color-foreground: #fafafa;
      --color-muted-foreground: #a1a1a1;
      --color-primary: #e5e5e5;
      --color-primary-foreground: #171717;
      --color-muted: #262626;
      --color-border: #ffffff1a;
      --color-destructive: #ff6467;
      --color-first: #1d756e;
      --color-second: #a8432e;
    }
  }
}
