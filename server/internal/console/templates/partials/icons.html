{{/* The argument is the id of a symbol below, without "icon-". */}}
{{define "icon"}}<svg class="icon" aria-hidden="true"><use href="#icon-{{.}}"/></svg>{{end}}

{{define "logo"}}<svg class="logo" aria-hidden="true"><use href="#wheel"/></svg>{{end}}

{{define "iconSprite"}}
<svg class="icon-sprite" aria-hidden="true">
  <symbol id="wheel" viewBox="0 0 48 48"><g fill="none" stroke="currentColor" stroke-linecap="round"><circle cx="24" cy="24" r="21.5" stroke-width="4"/><circle cx="24" cy="24" r="17.2" stroke-width="1"/><circle cx="24" cy="24" r="4.4" stroke-width="2"/><path d="M22.3 19.3L21.0 7.3M25.7 19.3L27.0 7.3M27.9 20.9L39.0 16.0M29.0 24.2L40.8 21.6M28.1 26.8L36.2 35.8M25.4 28.8L31.5 39.3M22.6 28.8L16.5 39.3M19.9 26.8L11.8 35.8M19.0 24.2L7.2 21.6M20.1 20.9L9.0 16.0" stroke-width="1.8"/></g><circle cx="24" cy="24" r="1.3" fill="currentColor"/></symbol>
  <symbol id="icon-overview" viewBox="0 0 24 24"><rect x="4" y="4" width="7" height="9" rx="1.5"/><rect x="14" y="4" width="6" height="5" rx="1.5"/><rect x="14" y="12" width="6" height="8" rx="1.5"/><rect x="4" y="16" width="7" height="4" rx="1.5"/></symbol>
  <symbol id="icon-weight" viewBox="0 0 24 24"><path d="M2.5 14.5c6-3.3 13-3.3 19 0l-1.5 4c-5-2.4-11-2.4-16 0z"/><path d="M8.5 12.3V7a1.5 1.5 0 0 1 1.5-1.5h4A1.5 1.5 0 0 1 15.5 7v5.3M12 8.7v.1"/></symbol>
  <symbol id="icon-tape" viewBox="0 0 24 24"><rect x="2.5" y="8" width="19" height="8" rx="1.5"/><path d="M7.3 8v8M12 8v8M16.7 8v8"/></symbol>
  <symbol id="icon-tool" viewBox="0 0 24 24"><path d="m5 8 5-4.5 4 .5 6 6-3 3-6-6-3 3zM12.5 8.5 4 18.5 6 20.5l9-9.5"/></symbol>
  <symbol id="icon-nut" viewBox="0 0 24 24"><path d="m12 3 8 4.5v9L12 21l-8-4.5v-9z"/><circle cx="12" cy="12" r="3.5"/></symbol>
  <symbol id="icon-car" viewBox="0 0 24 24"><path d="M5 17H3v-4.5l2-1.5 2-5h10l2 5 2 1.5V17h-2M5 11h14M9 17h6"/><circle cx="7" cy="17" r="2"/><circle cx="17" cy="17" r="2"/></symbol>
  <symbol id="icon-clip" viewBox="0 0 24 24"><path d="M3 20h4a3 3 0 0 0 3-3v-7M6 12V8.5a4.5 4.5 0 0 1 9 0V11"/><rect x="14" y="11" width="6" height="9" rx="2.5"/></symbol>
  <symbol id="icon-sheet" viewBox="0 0 24 24"><rect x="3.5" y="4.5" width="17" height="15" rx="2"/><path d="M3.5 9.5h17M3.5 14.5h17M9.5 4.5v15"/></symbol>
  <symbol id="icon-book" viewBox="0 0 24 24"><path d="M12 7c-2-1.7-5-2.2-8.5-2v13c3.5-.2 6.5.3 8.5 2 2-1.7 5-2.2 8.5-2V5C17 4.8 14 5.3 12 7v13"/></symbol>
  <symbol id="icon-shield" viewBox="0 0 24 24"><path d="M12 3 5 5.5v6c0 4.3 2.7 7.5 7 9.5 4.3-2 7-5.2 7-9.5v-6z"/><path d="m9 12 2.2 2.2L15 10"/></symbol>
  <symbol id="icon-contact" viewBox="0 0 24 24"><rect x="4" y="4" width="16" height="16" rx="2.5"/><circle cx="12" cy="10.3" r="2.3"/><path d="M8 17c.6-1.5 2-2.2 4-2.2s3.4.7 4 2.2"/></symbol>
  <symbol id="icon-factory" viewBox="0 0 24 24"><path d="M3.5 20V5h4v7l6.5-3.5V12l6.5-3.5V20zM11 16h1.5M16 16h1.5"/></symbol>
  <symbol id="icon-people" viewBox="0 0 24 24"><circle cx="9" cy="8.5" r="3.3"/><path d="M3 19.5c.5-3 2.7-4.6 6-4.6s5.5 1.6 6 4.6M15.5 5.5a3.2 3.2 0 0 1 0 6M18 15.4c1.7.7 2.7 2 3 4.1"/></symbol>
  <symbol id="icon-lock" viewBox="0 0 24 24"><rect x="5" y="10.5" width="14" height="10" rx="2"/><path d="M8 10.5V8a4 4 0 0 1 8 0v2.5M12 14.5v2"/></symbol>
  <symbol id="icon-sign-out" viewBox="0 0 24 24"><path d="M10 4.5H6a1.5 1.5 0 0 0-1.5 1.5v12A1.5 1.5 0 0 0 6 19.5h4M10 12h10m-4-4 4 4-4 4"/></symbol>
  <symbol id="icon-menu" viewBox="0 0 24 24"><path d="M4 7h16M4 12h16M4 17h16"/></symbol>
  <symbol id="icon-search" viewBox="0 0 24 24"><circle cx="11" cy="11" r="6.5"/><path d="m16 16 4.5 4.5"/></symbol>
  <symbol id="icon-plus" viewBox="0 0 24 24"><path d="M12 5v14M5 12h14"/></symbol>
  <symbol id="icon-close" viewBox="0 0 24 24"><path d="m6.5 6.5 11 11m0-11-11 11"/></symbol>
  <symbol id="icon-check" viewBox="0 0 24 24"><path d="m5 12.5 4.5 4.5L19 7.5"/></symbol>
  <symbol id="icon-previous" viewBox="0 0 24 24"><path d="m14.5 6-6 6 6 6"/></symbol>
  <symbol id="icon-next" viewBox="0 0 24 24"><path d="m9.5 6 6 6-6 6"/></symbol>
  <symbol id="icon-upload" viewBox="0 0 24 24"><path d="M12 15V4M7.5 8.5 12 4l4.5 4.5M4.5 15v3a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2v-3"/></symbol>
  <symbol id="icon-download" viewBox="0 0 24 24"><path d="M12 4v11m-4.5-4.5L12 15l4.5-4.5M4.5 15v3a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2v-3"/></symbol>
  <symbol id="icon-copy" viewBox="0 0 24 24"><rect x="8.5" y="8.5" width="11.5" height="11.5" rx="2"/><path d="M15.5 5.5A1.5 1.5 0 0 0 14 4H6a2 2 0 0 0-2 2v8a1.5 1.5 0 0 0 1.5 1.5"/></symbol>
  <symbol id="icon-trash" viewBox="0 0 24 24"><path d="M4.5 7h15M9.5 7V4.5h5V7M6.5 7l.8 13h9.4l.8-13M10 11v5.5M14 11v5.5"/></symbol>
  <symbol id="icon-image" viewBox="0 0 24 24"><rect x="3.5" y="4.5" width="17" height="15" rx="2"/><circle cx="9" cy="10" r="1.5"/><path d="m5 19 10-7.5 5.5 4.5"/></symbol>
  <symbol id="icon-barcode" viewBox="0 0 24 24"><path d="M4 6v12M7.5 6v12M12 6v12M14.5 6v12M20 6v12"/></symbol>
  <symbol id="icon-clock" viewBox="0 0 24 24"><circle cx="12" cy="12" r="8.5"/><path d="M12 7.5V12l3 2"/></symbol>
  <symbol id="icon-mail" viewBox="0 0 24 24"><rect x="3.5" y="5.5" width="17" height="13" rx="2"/><path d="m4 7.5 8 5.5 8-5.5"/></symbol>
  <symbol id="icon-play" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="m10 8.5 5.5 3.5-5.5 3.5z"/></symbol>
  <symbol id="icon-success" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="m8 12.3 2.8 2.7L16 9.5"/></symbol>
  <symbol id="icon-info" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 11v5.5M12 7.7v.1"/></symbol>
  <symbol id="icon-warning" viewBox="0 0 24 24"><path d="M12 3.8 2.8 19.7h18.4zM12 10v4.2M12 17v.1"/></symbol>
  <symbol id="icon-error" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 7.5V13m0 3.3v.1"/></symbol>
</svg>
{{end}}
