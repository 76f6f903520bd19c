@import "../../apps/mobile/global.css";

@theme {
  /* The least width at which both phones fit side by side. */
  --breakpoint-wide: 70rem;
}

/* A short window shrinks the app instead of cropping it. */
:root {
  --phone-scale: 1;

  @media (height < 860px) {
    --phone-scale: 0.88;
  }

  @media (height < 740px) {
    --phone-scale: 0.78;
  }
}
