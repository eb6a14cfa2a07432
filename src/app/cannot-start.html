<!doctype html>
<!-- The Android app shows this on a WebView that is too old, or when the app's page fails. So it is whole without its script. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Travel Assistant</title>
    <style>
      body { max-width: 30rem; margin: 0 auto; padding: 64px 20px; background: #faf6ee; color: #17213a; font: 1rem/1.5 sans-serif; }
      h1, h2 { font-family: georgia, serif; line-height: 1.2; }
      h2 { margin-top: 40px; }
      a { display: block; margin: 12px 0; padding: 12px; border: 1px solid; border-radius: 8px; color: #1b44a0; font-weight: bold; text-align: center; text-decoration: none; }
      a[href^="tel"] { background: #bd1f17; color: #fff; }
    </style>
  </head>
  <body>
    <h1>Travel Assistant could not start</h1>
    <p>It needs version 119 or later of Android System WebView. Update that, then open this app again.</p>
    <a href="https://play.google.com/store/apps/details?id=com.google.android.webview">Update Android System WebView</a>
    <a href="/">Try to open the app anyway</a>
    <h2>In an emergency</h2>
    <p>Call the local emergency number. If you do not know it, most mobile networks connect one of these.</p>
    <a href="tel:112">Call 112</a>
    <a href="tel:911">Call 911</a>
    <script>
      // Written for the oldest WebViews.
      var languages = {/* languages */};
      var code = /^[a-z]{2}$/.exec(localStorage.getItem('language')) || navigator.language.slice(0, 2);
      var language = languages[code];
      function translateLine(line) {
        line.textContent = language.texts[line.textContent];
      }
      if (language) {
        document.documentElement.lang = code;
        document.documentElement.dir = language.dir;
        [].forEach.call(document.querySelectorAll('h1, h2, p, a'), translateLine);
      }
    </script>
  </body>
</html>
