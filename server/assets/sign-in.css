@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("inter-400.woff2");
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("inter-600.woff2");
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url("fraunces-600.woff2");
}

:root {
  color-scheme: light dark;
  --background: #fcf9f4;
  --surface: #fffefe;
  --sheet: #eedcdc;
  --chip: #efe5dd;
  --header: #e3a7ad;
  --primary: #8f4a55;
  --on-primary: #ffffff;
  --text: #3d302a;
  --text-muted: #6f584a;
  --outline: #a08a7b;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1e1917;
    --surface: #2a2320;
    --sheet: #33282a;
    --chip: #3a302b;
    --header: #5c343b;
    --primary: #edb3b9;
    --on-primary: #3a1d22;
    --text: #f5ece4;
    --text-muted: #c4b0a2;
    --outline: #85736a;
    --danger: #ffb4ab;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

header {
  background: var(--header);
  border-radius: 0 0 30px 30px;
  overflow: hidden;
}

header img {
  display: block;
  width: 100%;
  height: clamp(110px, 48vh - 155px, 250px);
}

main {
  flex: 1;
  padding: 28px 30px 8px;
}

footer {
  padding: 16px 30px max(24px, env(safe-area-inset-bottom));
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

.eyebrow {
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

h1 {
  margin: 6px 0 8px;
  font:
    600 clamp(1.625rem, 8vw, 2rem)/1.2 Fraunces,
    Georgia,
    serif;
}

.lead {
  margin-bottom: 22px;
  color: var(--text-muted);
}

strong {
  color: var(--text);
  font-weight: 600;
}

label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 54px;
  padding: 0 18px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input::placeholder {
  color: var(--text-muted);
  opacity: 0.85;
}

input[aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

#code {
  min-height: 64px;
  font:
    600 1.75rem Fraunces,
    Georgia,
    serif;
  letter-spacing: 0.35em;
  text-align: center;
  text-indent: 0.35em;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -1px;
}

.error,
.status {
  font-size: 0.875rem;
}

.error {
  color: var(--danger);
}

.error:not(:empty),
.status:not(:empty) {
  margin-top: 8px;
}

button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 14px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}

button:active {
  opacity: 0.7;
}

.primary {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  width: 100%;
  min-height: 50px;
  margin-top: 16px;
  background: var(--primary);
  color: var(--on-primary);
}

[aria-busy="true"] .primary::before {
  content: "";
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 8px;
  margin-top: 10px;
  font-size: 0.9375rem;
}

summary {
  padding: 10px 0;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

code {
  display: block;
  padding: 14px 18px;
  border-radius: 14px;
  background: var(--chip);
  font-size: 0.8125rem;
}

@media (prefers-reduced-motion: no-preference) {
  [aria-busy="true"] .primary::before {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (min-width: 600px) {
  body {
    display: grid;
    place-items: center;
    min-height: 100dvh;
    padding: 24px;
    background: var(--sheet);
  }

  .page {
    width: 440px;
    min-height: 0;
    overflow: hidden;
    border-radius: 30px;
    background: var(--background);
  }
}
