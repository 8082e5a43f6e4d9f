export const EVENT_PAGE_CSS = `
:root{--faint:color-mix(in srgb,var(--ink) 72%,white);--line:2px solid var(--mint)}
h2,h3{break-after:avoid}
h3{margin:0 12px 4px;font-size:15px}
small{display:block;font-size:min(12px,1em)}
small,.faint{color:var(--faint)}
.card p{margin:0}
.card p+p{margin-top:8px}
.about{white-space:pre-line}
.champion{background:var(--ball);border:0;font-size:20px;font-weight:700}
.grid{display:grid;gap:8px 12px;grid-template-columns:repeat(auto-fill,minmax(min(100%,220px),1fr))}
.tables{row-gap:0;grid-template-columns:repeat(auto-fit,minmax(min(100%,330px),1fr))}
.tables .card{padding:4px 10px;font-size:14px}
th+th{font-size:12px;color:var(--faint)}
th+th,td+td{width:1%;padding:8px 4px;text-align:right;white-space:nowrap}
td:first-child{position:relative;padding-left:30px}
.place{position:absolute;left:0;width:22px;border-radius:11px;text-align:center;font-weight:700}
.through{background:var(--mint)}
.match{background:white;border:1px solid var(--mint);border-radius:12px;padding:8px 12px;font-size:14px;break-inside:avoid}
.match>p,.match>strong{display:flex;margin:0}
.match>:nth-child(2){margin-top:2px;padding-top:2px;border-top:1px solid var(--mint)}
.match span{flex:1}
.match span+span{flex:0 0 1.6em;text-align:right;white-space:nowrap}
.match span.tie-break{flex-basis:2.9em}
.match b{display:block;color:var(--court)}
form{display:flex;gap:8px}
input,button{min-height:44px;padding:0 14px;border:1px solid var(--court);border-radius:12px;font:inherit}
input{flex:1;min-width:0}
button{background:var(--court);color:white;font-weight:700;white-space:nowrap}
nav{display:flex;flex-wrap:wrap;gap:0 20px}
nav a{padding:11px 0;font-weight:700}
.listed h2{margin-top:12px}
.order>div{overflow-x:auto}
.order th{white-space:nowrap}
.order th:first-child{position:sticky;left:0;width:1%;background:var(--page)}
.order th+th,.order td{width:auto;min-width:250px;padding:4px;text-align:left;white-space:normal;font-size:16px;color:var(--ink)}
.order+.category,.category+.category{margin-top:32px}
.category{margin-top:12px}
.category>h2{font-size:26px;border-bottom:var(--line)}
.bracket{display:flex;overflow-x:auto;margin:0 -12px}
.bracket>div{flex:1 0 272px;max-width:320px;display:flex;flex-direction:column}
.bracket ol{flex:1;display:grid;grid-auto-rows:1fr;margin:0;padding:0;list-style:none}
.bracket li{position:relative;display:grid;align-items:center;padding:4px 12px;break-inside:avoid}
.bracket li::before,.bracket li::after{position:absolute;width:12px;box-sizing:border-box}
.bracket>div+div li::before{content:'';left:0;border-top:var(--line)}
.bracket>div:not(:last-child) li::after{content:'';right:0;height:50%;border-right:var(--line)}
.bracket li:nth-child(odd)::after{top:50%;border-top:var(--line)}
.bracket li:nth-child(even)::after{top:0;border-bottom:var(--line)}
@media print{.tree+.tree{break-inside:avoid}.bracket{overflow:visible}.bracket>div{flex:1 1 0;min-width:0}.bracket .match{padding:3px 5px;font-size:10px}.on-screen,.now-and-next{display:none}
@page wall{size:landscape;margin:10mm}
body:has(.order){page:wall}
header>div,main{max-width:none;padding:0}
.order+.order,.order+.category,.category+.order,.category+.category{break-before:page}
.order h2{margin-top:0}
.order>div{overflow:visible}
.order table{table-layout:fixed}
.order tr{break-inside:avoid}
.order th:first-child{position:static;width:4em;background:none}
.order th,.order th+th,.order td{min-width:0;padding:2px 6px;border:1px solid var(--faint)}
.order .match{padding:0;border:0;font-size:12px;line-height:1.25}}`;
