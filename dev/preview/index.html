<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./toolbar.css" />
        <title>Tonefall preview</title>
    </head>
    <body>
        <iframe id="app" title="Tonefall" src="./app.html" allow="microphone; autoplay"></iframe>
        <form id="toolbar" autocomplete="off">
            <h1>Preview</h1>
            <fieldset>
                <legend>Source</legend>
                <label><input type="radio" name="source" id="demo" checked /> Demo signal</label>
                <label><input type="radio" name="source" id="microphone" /> Microphone</label>
                <label><input type="radio" name="source" id="wav" /> WAV file…</label>
                <input type="file" id="wav-file" accept=".wav" hidden />
            </fieldset>
            <fieldset>
                <legend>Device</legend>
                <label><input type="checkbox" id="denial" /> Microphone denied</label>
                <label><input type="checkbox" id="call" /> Phone call</label>
                <label><input type="checkbox" id="landscape" /> Landscape</label>
            </fieldset>
            <p id="status" role="status">Loading…</p>
        </form>
        <script type="module" src="./toolbar.ts"></script>
    </body>
</html>
