#!/usr/bin/env bash
# Renders the PNG icons of both native projects from assets/app-icon.svg.
# Requires rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/.."

ios_assets=ios/Hullkeep/Images.xcassets
android_resources=android/app/src/main/res

# render_icon SIZE_PX BACKGROUND_ATTRIBUTES OUTPUT_PATH [IMAGEMAGICK_OPTION...]
render_icon() {
  sed "s/id=\"background\"/$2/" assets/app-icon.svg |
    rsvg-convert --width "$1" --height "$1" |
    convert png:- -strip "${@:4}" "$3"
}

# The App Store rejects a default icon that has an alpha channel.
render_icon 1024 '' "$ios_assets/AppIcon.appiconset/icon.png" -alpha off -define png:color-type=2
render_icon 1024 'display="none"' "$ios_assets/AppIcon.appiconset/icon-dark.png" -define png:color-type=6

for scale in 2 3; do
  render_icon $((160 * scale)) 'display="none"' "$ios_assets/LaunchLogo.imageset/logo@${scale}x.png"
done

# Only Android 7 uses these. Later versions use the adaptive vector icon.
for entry in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  IFS=: read -r density size_px <<<"$entry"
  render_icon "$size_px" 'rx="192"' "$android_resources/mipmap-$density/ic_launcher.png"
done
