body {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
    gap: 32px;
    min-height: 100vh;
    margin: 0;
    background: #111113;
    color: #cec6b4;
    font: 14px/1.5 system-ui, sans-serif;
    accent-color: #ffd600;
    color-scheme: dark;
}

iframe {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border: 8px solid #000;
    border-radius: 28px;
    outline: 1px solid #444;
}

body:has(#landscape:checked) iframe {
    width: 844px;
    height: 390px;
}

form {
    width: 220px;
}

h1,
legend {
    color: #fff;
    font-weight: 600;
}

fieldset {
    margin: 0 0 16px;
    border: 1px solid #444;
    border-radius: 8px;
}

label {
    display: block;
    padding: 4px 0;
}
