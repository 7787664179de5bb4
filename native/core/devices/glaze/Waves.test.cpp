#include <doctest/doctest.h>

#include "GlazeRig.h"

namespace kb::test {

namespace {

using P = params::Glaze;
using wire::Wave;

// The loudest tone under 15 kHz that folds back from a harmonic above half the sample rate.
double loudestAliasDb(const Take& take, double hz) {
  double loudest = 0;
  const int stride = 1 + static_cast<int>(1000 / hz) * 2;
  for (int harmonic = static_cast<int>((take.rateHz - 15'000) / hz) + 1;
       harmonic * hz < take.rateHz + 15'000; harmonic += stride) {
    const double aliasHz = std::abs(harmonic * hz - take.rateHz);
    if (std::abs(std::remainder(aliasHz, hz)) > 20)
      loudest = std::max(loudest, take.levelAt(aliasHz));
  }
  return toDb(loudest);
}

}  // namespace

TEST_CASE("every wave keeps its aliases 70 dB down, up to C8") {
  for (const double rateHz : kRatesHz) {
    for (const Wave wave : {Wave::kSaw, Wave::kPulse, Wave::kTriangle}) {
      for (const uint8_t pitch : {59, 77, 91, 96, 108}) {
        GlazeRig rig({{P::kOsc1Wave, wave}, {P::kPulseWidth, 0.3}}, rateHz);
        rig.press(pitch);
        const Take take = rig.steady();
        CHECK(loudestAliasDb(take, hzOfPitch(pitch)) < take.dbAt(hzOfPitch(pitch)) - 70);
      }
    }
  }
}

TEST_CASE("each wave has the harmonics of its shape") {
  const auto harmonicOf = [](Wave wave, int harmonic, double width = 0.5) {
    GlazeRig rig({{P::kOsc1Wave, wave}, {P::kPulseWidth, width}});
    rig.press(57);
    const Take take = rig.steady();
    return doctest::Approx(take.levelAt(220 * harmonic) / take.levelAt(220)).epsilon(0.001);
  };
  CHECK(harmonicOf(Wave::kSaw, 2) == 1.0 / 2);
  CHECK(harmonicOf(Wave::kSaw, 41) == 1.0 / 41);
  CHECK(harmonicOf(Wave::kPulse, 2) == 0);
  CHECK(harmonicOf(Wave::kPulse, 3) == 1.0 / 3);
  CHECK(harmonicOf(Wave::kPulse, 3, 1.0 / 3) == 0);
  CHECK(harmonicOf(Wave::kTriangle, 2) == 0);
  CHECK(harmonicOf(Wave::kTriangle, 3) == 1.0 / 9);
  CHECK(harmonicOf(Wave::kSine, 3) == 0);
}

TEST_CASE("FM of one radian has the sidebands that Bessel's functions give") {
  GlazeRig rig({{P::kFm, std::numbers::inv_pi / 2}, {P::kOsc2Semis, -24}});
  rig.press(81);
  const Take take = rig.steady();
  CHECK(take.levelAt(880 + 220) / take.levelAt(880) == doctest::Approx(0.5751).epsilon(0.002));
  CHECK(take.levelAt(880 - 440) / take.levelAt(880) == doctest::Approx(0.1502).epsilon(0.002));
}

TEST_CASE("deep FM stays clean on high notes, and on a saw that it runs backward") {
  for (const double rateHz : kRatesHz) {
    GlazeRig bell({{P::kFm, 1}, {P::kOsc2Semis, 24}}, rateHz);
    bell.press(91);
    const Take rung = bell.steady();
    CHECK(loudestAliasDb(rung, hzOfPitch(91)) < toDb(rung.peak()) - 60);

    GlazeRig saw({{P::kOsc1Wave, Wave::kSaw}, {P::kFm, 0.6}}, rateHz);
    saw.press(71);
    const Take sawn = saw.steady();
    CHECK(loudestAliasDb(sawn, hzOfPitch(71)) < toDb(sawn.peak()) - 60);
  }
}

TEST_CASE("the second oscillator, the sub and the noise each sound where they are set") {
  GlazeRig rig({{P::kOsc2Wave, Wave::kSine},
                {P::kOsc2Level, 0.5},
                {P::kOsc2Semis, 7},
                {P::kOsc2Cents, 20},
                {P::kSubLevel, 0.25}});
  rig.press(69);
  const Take take = rig.steady();
  CHECK(take.levelAt(hzOfPitch(76.2)) / take.levelAt(440) == doctest::Approx(0.5).epsilon(0.001));
  CHECK(take.levelAt(220) / take.levelAt(440) == doctest::Approx(0.25).epsilon(0.001));
  CHECK(take.dbAt(9000) < -120);
  rig.set({{P::kNoiseLevel, 1}});
  CHECK(rig.steady().dbAt(9000) > -80);
}

TEST_CASE("unison spreads detuned copies across the sides") {
  GlazeRig rig({{P::kUnison, 2}, {P::kUnisonCents, 50}, {P::kUnisonWidth, 1}});
  rig.press(82);
  Take take = rig.steady();
  const auto flatOverSharpDb = [&] {
    return take.dbAt(hzOfPitch(81.5)) - take.dbAt(hzOfPitch(82.5));
  };
  CHECK(flatOverSharpDb() > 80);
  std::swap(take.left, take.right);
  CHECK(flatOverSharpDb() < -80);
  rig.set({{P::kUnisonWidth, 0}});
  take = rig.steady();
  CHECK(take.left == take.right);
}

}  // namespace kb::test
