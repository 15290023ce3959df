* { box-sizing: border-box; margin: 0; }
body { display: grid; grid-template-columns: 320px minmax(360px, 1fr) 340px; height: 100vh; background: #020406; color: #f8fafc; color-scheme: dark; font: 15px/1.45 system-ui, sans-serif; }
section { display: flex; flex-direction: column; gap: 12px; min-height: 0; padding: 16px; border-inline-end: 1px solid #232a34; }
h1, h2 { font-size: 17px; }
form, .options { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.options { width: 100%; color: #8a9ab0; font-size: 13px; }
input:not([type]), select, button { padding: 10px 14px; border: 1px solid #232a34; border-radius: 14px; background: #171a21; color: inherit; font: inherit; }
input:not([type]) { flex: 1; min-width: 180px; }
button { cursor: pointer; }
button:not([type]) { background: #17cbe8; color: #020406; font-weight: 600; }
button.link { padding: 0 4px; border: 0; background: none; color: #17cbe8; font-size: 13px; }
.list { display: flex; flex: 1; flex-direction: column; gap: 8px; overflow-y: auto; }
#messages { flex-direction: column-reverse; }
#error { color: #ff5d6e; }
.customer { text-align: start; }
.customer.selected { border-color: #17cbe8; }
.card, .bubble { padding: 10px 14px; border-radius: 18px; background: #111318; }
.bubble { align-self: end; max-width: 75%; background: #0d2530; }
.bubble.business { align-self: start; background: #2d3340; }
.bubble img, .bubble video { max-width: 240px; border-radius: 12px; }
p, pre { white-space: pre-wrap; overflow-wrap: anywhere; }
small { display: block; color: #8a9ab0; }
