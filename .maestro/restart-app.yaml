appId: app.nibfolio
name: Frames and links are still there after the app is killed
---
- runFlow: subflows/createLinkedFrames.yaml
- stopApp
- launchApp
- tapOn: Untitled design, .*
- assertVisible: Link to Frame 2
- tapOn: Play
- tapOn: Go to Frame 2
- assertVisible: Playing Frame 2
