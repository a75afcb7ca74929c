#!/bin/sh
# Renders appIcon.svg to the PNG files of both native projects. Requires rsvg-convert and ImageMagick.
# The Android vector drawables ic_launcher_foreground and ic_notification repeat the SVG's path.
set -eu
cd "$(dirname "$0")/.."

ANDROID_RESOURCES=android/app/src/main/res
IOS_ASSETS=ios/Offerbound/Images.xcassets

render_icon() {
    rsvg-convert --width "$1" --height "$1" scripts/appIcon.svg
}

# Android 7 has no adaptive icons.
render_icon 48 >"$ANDROID_RESOURCES/mipmap-mdpi/ic_launcher.png"
render_icon 72 >"$ANDROID_RESOURCES/mipmap-hdpi/ic_launcher.png"
render_icon 96 >"$ANDROID_RESOURCES/mipmap-xhdpi/ic_launcher.png"
render_icon 144 >"$ANDROID_RESOURCES/mipmap-xxhdpi/ic_launcher.png"
render_icon 192 >"$ANDROID_RESOURCES/mipmap-xxxhdpi/ic_launcher.png"

render_icon 224 >"$IOS_ASSETS/LaunchIcon.imageset/LaunchIcon@2x.png"
render_icon 336 >"$IOS_ASSETS/LaunchIcon.imageset/LaunchIcon@3x.png"

# The App Store requires a square icon without an alpha channel.
render_icon 1024 | convert - -background '#4F46E5' -alpha remove -alpha off -strip \
    "PNG24:$IOS_ASSETS/AppIcon.appiconset/AppIcon.png"
