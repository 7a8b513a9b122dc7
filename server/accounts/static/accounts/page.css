:root {
  color-scheme: light dark;
  --background: #ffffff;
  --card: #eef2ff;
  --text: #00103d;
  --secondary-text: #4f5b86;
  --primary: #002682;
  --on-primary: #ffffff;
  --hero: #002682;
  --destructive: #c4150b;
  --error: #c4150b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #060c22;
    --card: #121b3d;
    --text: #eef2ff;
    --secondary-text: #a5b0d8;
    --primary: #b3c3ff;
    --on-primary: #001653;
    --hero: #001b63;
    --destructive: #d92d20;
    --error: #ffb4ab;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 40px 16px 72px;
  border-radius: 0 0 30px 30px;
  background: var(--hero);
  color: #ffffff;
  text-align: center;
}

h1 {
  margin: 0;
  font-size: 1.75rem;
}

.brand {
  margin: 0;
  color: #86df20;
  font-weight: 700;
}

main {
  width: min(30rem, 100% - 32px);
  margin: -40px auto 24px;
  padding: 8px 24px;
  border-radius: 16px;
  background: var(--card);
}

ul {
  padding-left: 20px;
}

label {
  display: block;
  margin-bottom: 4px;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  font: inherit;
}

input {
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
}

button {
  margin: 16px 0;
  border: 0;
  border-radius: 27px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

button.destructive {
  background: var(--destructive);
  color: #ffffff;
}

a {
  display: block;
  margin-bottom: 8px;
  padding: 10px;
  color: var(--primary);
  text-align: center;
}

.errorlist {
  margin: 8px 0 0;
  padding: 0;
  color: var(--error);
  list-style: none;
}
