<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      name="description"
      content="Meditation, breathwork, sleep, workouts and recipes in one calm place." />
    <meta name="theme-color" content="#12312C" />
    <title>Fernhour</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
        -webkit-font-smoothing: antialiased;
      }
      html[data-scheme='light'] {
        color-scheme: light;
      }
      html[data-scheme='dark'] {
        color-scheme: dark;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      body :focus-visible {
        outline: 2px solid var(--accent-ink);
        outline-offset: 2px;
        box-shadow: 0 0 0 2px var(--card);
      }
      body [tabindex='-1']:focus-visible {
        outline: none;
        box-shadow: none;
      }
      body input:focus-visible {
        box-shadow: none;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 8px;
        background: #12312c;
        color: #fff;
        font:
          600 22px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/logo.svg" width="112" height="112" alt="" />
      Fernhour
      <noscript>Turn on JavaScript to continue.</noscript>
    </div>
  </body>
</html>
