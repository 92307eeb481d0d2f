<!doctype html>
<html lang="en-CA">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Election Tracker · Suivi électoral</title>
    <meta name="theme-color" content="#FAF8F4" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#151412" media="(prefers-color-scheme: dark)">
    <link rel="manifest" href="/manifest-en.webmanifest">
    <link rel="icon" href="/icons/icon-192.png">
    <link rel="apple-touch-icon" href="/icons/maskable-512.png">
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#faf8f4, #151412);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #waiting {
        margin: auto;
        padding: 1rem;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      #waiting img {
        margin-bottom: 1rem;
      }
      /* Offered once the wait is long enough to matter, so that a quick start does not flash it. */
      #waiting a {
        display: block;
        padding: 0.75rem;
        color: inherit;
        animation: appear 1.5s step-end;
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <main id="waiting">
        <img src="/icons/icon-192.png" width="72" height="72" alt="Election Tracker">
        <a href="/text/en/" lang="en-CA">Text-only results</a>
        <a href="/text/fr/" lang="fr-CA">Résultats en texte seulement</a>
      </main>
    </div>
  </body>
</html>
