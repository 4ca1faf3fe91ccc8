<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // The app draws nothing until its content has loaded, and a dark start must not be white meanwhile.
      (() => {
        let theme = 'system';
        try {
          theme = JSON.parse(localStorage.getItem('settings')).value.theme ?? theme;
        } catch {}
        const isDark = theme === 'system' ? matchMedia('(prefers-color-scheme: dark)').matches : theme === 'dark';
        document.documentElement.style.backgroundColor = isDark ? '#1E1812' : '#EDF2F6';
      })();
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
