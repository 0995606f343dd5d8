<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Mawqut</title>
    <style>
      html {
        height: 100%;
        background: #14181b;
        scrollbar-width: none;
      }

      /* The body is the phone's screen. Its transform confines fixed-position modals to it. */
      body {
        height: 100%;
        margin: 0;
        transform: translate(0);
      }

      #root {
        display: flex;
        height: 100%;
      }

      #control-panel {
        position: absolute;
        top: 100%;
        width: 100%;
      }

      /* Hides a covered Mawqut, and its modals, which react-native-web appends to the body. */
      body.mawqut-covered #mawqut,
      body.mawqut-covered > div:not(#root) {
        visibility: hidden;
      }

      @media (min-width: 900px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
        }

        body {
          width: 390px;
          height: min(844px, 100vh - 48px);
          margin-right: 460px;
        }

        #root {
          border-radius: 28px;
          box-shadow:
            0 0 0 10px #000,
            0 0 0 12px #4a545b;
        }

        #phone-screen,
        body > div:not(#root) > div {
          clip-path: inset(0 round 28px);
        }

        #control-panel {
          top: 0;
          left: calc(100% + 30px);
          width: 430px;
          height: 100%;
          overflow-y: auto;
          color-scheme: dark;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
