/* The app's own colours, type and shapes (LOOK.md). */
:root {
  color-scheme: light dark;
  --page: #f0f4f9;
  --card: #ffffff;
  --field: #f1f5f9;
  --line: #e2e8f0;
  --title: #1e293b;
  --body: #334155;
  --muted: #56657b;
  --link: #1d5be0;
  --disc: #dbeafe;
  --danger: #c81e1e;
  --danger-fill: #fef2f2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1220;
    --card: #172033;
    --field: #212c42;
    --line: #2a364d;
    --title: #f1f5f9;
    --body: #d5dde9;
    --muted: #a3b1c6;
    --link: #8abcfd;
    --disc: #1c335c;
    --danger: #fca5a5;
    --danger-fill: #361a21;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 640px;
  margin: 0 auto;
  padding: 8px 16px 32px;
  background: var(--page);
  color: var(--body);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
a {
  color: var(--link);
}
header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 20px;
  padding: 8px 0;
}
header {
  justify-content: space-between;
}
header a,
nav a {
  padding: 12px 0;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
header a {
  padding-inline: 16px;
  border-radius: 22px;
  background: var(--disc);
}
nav a[aria-current='page'] {
  color: var(--muted);
}
.wordmark {
  color: var(--muted);
  font-size: 1.5rem;
  font-weight: 300;
  letter-spacing: -0.025em;
}
.wordmark b {
  color: var(--link);
  font-weight: 800;
}
main,
section,
form,
ul {
  display: grid;
  gap: 12px;
}
section,
form {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
h1,
h2 {
  color: var(--title);
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.125rem;
}
ul {
  gap: 8px;
  padding-left: 20px;
}
li::marker {
  color: var(--link);
}
label {
  font-size: 0.875rem;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 48px;
  font: inherit;
}
input {
  margin-top: 6px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--field);
  color: var(--title);
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}
button {
  margin-top: 4px;
  border: 0;
  border-radius: 24px;
  background: #dc2626;
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}
a:active,
button:active {
  opacity: 0.7;
}
.problem {
  color: var(--danger);
  font-size: 0.875rem;
}
.field .problem {
  margin-top: 6px;
}
main > .problem {
  padding: 12px;
  border-radius: 12px;
  background: var(--danger-fill);
  font-weight: 600;
}
