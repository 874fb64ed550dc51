@source './src';

@theme {
  --text-*: initial;
  --radius-*: initial;

  --font-body: 'Inter-Regular';
  --font-emphasis: 'Inter-SemiBold';
  --font-display: 'Archivo-ExtraBold';

  --text-12: 12px;
  --text-12--line-height: 1.34;
  --text-14: 14px;
  --text-14--line-height: 1.43;
  --text-16: 16px;
  --text-16--line-height: 1.5;
  --text-18: 18px;
  --text-18--line-height: 1.34;
  --text-22: 22px;
  --text-22--line-height: 1.28;
  --text-30: 30px;
  --text-30--line-height: 1.2;
  --text-44: 44px;
  --text-44--line-height: 1.1;
  --text-64: 64px;
  --text-64--line-height: 1.12;
  --text-160: 160px;
  --text-160--line-height: 1.05;

  /* These have no line height, which on iOS would put typed text off centre. */
  --text-input: 16px;
  --text-input-large: 22px;

  --spacing: 4px;
  --spacing-gutter: 20px;

  --radius-control: 16px;
  --radius-card: 22px;
  --radius-hero: 28px;
}

@layer theme {
  :root {
    @variant light {
      --color-page: #e7e9ea;
      --color-card: #fbfcfc;
      --color-sunken: #dadee0;
      --color-hero: #1d2529;
      --color-strong: #151b1e;
      --color-quiet: #545f66;
      --color-accent: #0b6670;
      --color-on-accent: #ffffff;
      --color-tint: #dcedee;
      --color-outline: #737e85;
      --color-positive: #2b6638;
      --color-caution: #7a5200;
      --color-danger: #a8321f;
      --color-wash: #151b1e14;
      --color-scrim: #0f1416a6;
    }

    @variant dark {
      --color-page: #0f1416;
      --color-card: #1a2125;
      --color-sunken: #273035;
      --color-hero: #222d32;
      --color-strong: #f3f6f6;
      --color-quiet: #a9b4b9;
      --color-accent: #5ccfd6;
      --color-on-accent: #0f1416;
      --color-tint: #15363a;
      --color-outline: #7c888f;
      --color-positive: #7fd191;
      --color-caution: #ebbb5c;
      --color-danger: #ff9482;
      --color-wash: #f3f6f617;
      --color-scrim: #000000a6;
    }
  }
}
