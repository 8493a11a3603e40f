/* The colours of the app's theme. */
:root {
  --background: #f3f4f6;
  --surface: #ffffff;
  --border: #e5e7eb;
  --text-primary: #0a2540;
  --text-secondary: #556479;
  --primary: #0d2041;
  --primary-tint: #0d204112;
  --on-primary: #ffffff;
  --accent-text: #2459b8;
  --banner: #fef0d4;
  --warning-text: #8a5a00;
  --danger: #d32b21;
  --danger-tint: #d32b211a;
  --danger-text: #b42018;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0f1a;
    --surface: #131b2c;
    --border: #ffffff14;
    --text-primary: #f1f5f9;
    --text-secondary: #94a3b8;
    --primary: #9fb4d8;
    --primary-tint: #9fb4d824;
    --on-primary: #0a0f1a;
    --accent-text: #8db3f5;
    --banner: #332a18;
    --warning-text: #ffc978;
    --danger: #f87171;
    --danger-tint: #f8717124;
    --danger-text: #f87171;
  }
}
