#include <doctest/doctest.h>

#include "GlazeRig.h"
#include "params/Controller.h"

namespace kb::test {

namespace {

using P = params::Glaze;

// How a dull saw changes when `move` plays it some controllers.
struct Change {
  template <class Move>
  explicit Change(Move move) {
    GlazeRig rig({{P::kOsc1Wave, wire::Wave::kSaw}, {P::kCutoffHz, 880}});
    rig.press(45);
    const Take before = rig.steady();
    move(rig);
    const Take after = rig.steady();
    levelDb = after.dbAt(110) - before.dbAt(110);
    cutoffDb = after.dbAt(880) - before.dbAt(880) - levelDb;
    highsDb = after.dbAt(4400) - before.dbAt(4400) - levelDb;
  }
  Change(Event::Kind kind, uint32_t id, float value)
      : Change([=](GlazeRig& rig) { rig.send(kind, id, value); }) {}

  double levelDb, cutoffDb, highsDb;
};

// The lowest and highest of a measure that is taken every 10 ms for half a second.
template <class Measure>
auto swingOf(GlazeRig& rig, Measure measure) {
  rig.render(0.05);
  std::vector<double> values(50);
  for (double& value : values) value = std::invoke(measure, rig.render(0.01));
  return std::ranges::minmax(values);
}

}  // namespace

TEST_CASE("a note starts on its own frame, in tune, at any rate") {
  for (const double rateHz : kRatesHz) {
    for (const uint8_t frame : {0, 1, 31, 32, 77, 127}) {
      GlazeRig rig({}, rateHz);
      rig.press(69, 1, frame);
      const Take start = rig.render(0.01);
      CHECK(std::ranges::find_if(start.left, std::identity()) - start.left.begin() == frame);
      CHECK(start.sharpestBend() < 0.002);
      CHECK(rig.steady().pitchHz() == doctest::Approx(440));
    }
  }
}

TEST_CASE("the level follows its envelope, and the voice ends with its release") {
  for (const double rateHz : kRatesHz) {
    GlazeRig rig(
        {{P::kAttackMs, 400}, {P::kDecayMs, 100}, {P::kSustain, 0.25}, {P::kReleaseMs, 250}},
        rateHz);
    rig.press(93);
    const float halfWay = rig.render(0.2).peak(), top = rig.render(0.25).peak();
    CHECK(halfWay / top == doctest::Approx(0.5).epsilon(0.01));
    CHECK(rig.steady().peak() / top == doctest::Approx(0.25).epsilon(0.01));
    rig.lift(93);
    rig.render(0.125);
    CHECK(toDb(rig.render(0.08).peak() / (top / 4)) == doctest::Approx(-30).epsilon(0.05));
    CHECK(rig.sounding);
    rig.render(0.05);
    CHECK_FALSE(rig.sounding);
  }
}

TEST_CASE("the filter's envelope, key follow and velocity each move the cutoff") {
  const auto cutoffIsAt = [](uint8_t pitch, float velocity, DeviceRig::Settings settings) {
    GlazeRig open({{P::kVelocityToLevel, 0}}),
        closed({{P::kVelocityToLevel, 0}, {P::kCutoffHz, hzOfPitch(60)}});
    closed.set(settings);
    for (GlazeRig* rig : {&open, &closed}) rig->press(pitch, velocity);
    return std::abs(toDb(closed.steady().peak() / open.steady().peak()) + 3.01) < 0.05;
  };
  CHECK(cutoffIsAt(60, 1, {}));
  CHECK(cutoffIsAt(72, 1,
                   {{P::kEnvelopeSemis, 24}, {P::kFilterDecayMs, 20}, {P::kFilterSustain, 0.5}}));
  CHECK(cutoffIsAt(79, 1, {{P::kKeyTracking, 1}}));
  CHECK(cutoffIsAt(48, 0.5, {{P::kVelocityToFilter, 0.5}}));
}

TEST_CASE("half the velocity is 12 dB down at full sensitivity") {
  GlazeRig rig({{P::kVelocityToLevel, 1}});
  rig.press(57, 1);
  rig.press(69, 0.5);
  const Take take = rig.steady();
  CHECK(take.levelAt(440) / take.levelAt(220) == doctest::Approx(0.25).epsilon(0.001));
}

TEST_CASE("controllers at their resting values change nothing") {
  const Change change([](GlazeRig& rig) {
    for (uint32_t cc = 0; cc < 128; ++cc) {
      rig.send(Event::kController, cc, params::Controller::kRanges[cc].defaultValue);
    }
  });
  CHECK(std::abs(change.levelDb) + std::abs(change.cutoffDb) + std::abs(change.highsDb) < 0.01);
}

TEST_CASE("controllers set level, pan, resonance and brightness") {
  CHECK(Change(Event::kController, 7, 50).levelDb == doctest::Approx(-12.04).epsilon(0.001));
  CHECK(Change(Event::kController, 11, 63.5).levelDb == doctest::Approx(-12.04).epsilon(0.001));
  CHECK(Change(Event::kController, 10, 0).levelDb == doctest::Approx(3.01).epsilon(0.001));
  CHECK(Change(Event::kController, 10, 127).levelDb < -200);
  CHECK(Change(Event::kController, 71, 127).cutoffDb > 10);
  CHECK(Change(Event::kController, 74, 127).highsDb > 20);
  CHECK(Change(Event::kController, 74, 32).highsDb < -12);
}

TEST_CASE("pressure swells and brightens, and slide brightens, but only for their own note") {
  for (const Change& pressed :
       {Change(Event::kPressure, 0, 127), Change(Event::kNotePressure, 45, 1)}) {
    CHECK(pressed.levelDb > 3);
    CHECK(pressed.highsDb > 15);
  }
  CHECK(Change(Event::kNoteSlide, 45, 1).highsDb > 20);
  CHECK(Change(Event::kNoteSlide, 45, 0).highsDb < -20);
  CHECK(std::abs(Change(Event::kNoteSlide, 46, 1).highsDb) < 0.01);
  CHECK(std::abs(Change(Event::kNotePressure, 46, 1).highsDb) < 0.01);
}

TEST_CASE("the wheel bends every note by the bend range, and a note's own bend adds to it") {
  GlazeRig rig({{P::kBendSemis, 12}});
  rig.press(60);
  rig.press(72);
  const double level = rig.steady().levelAt(hzOfPitch(60));
  rig.send(Event::kBend, 0, -0.25);
  rig.send(Event::kNoteBend, 72, 7.5);
  const Take bent = rig.steady();
  CHECK(bent.levelAt(hzOfPitch(57)) == doctest::Approx(level).epsilon(1e-4));
  CHECK(bent.levelAt(hzOfPitch(76.5)) == doctest::Approx(level).epsilon(1e-4));
}

TEST_CASE("the mod wheel and the LFO swing pitch, level and tone") {
  GlazeRig rig({{P::kLfoRateHz, 2}});
  rig.press(93);
  SUBCASE("the wheel, by a quarter tone each way") {
    rig.send(Event::kController, 1, 127);
    const auto [lowest, highest] = swingOf(rig, &Take::pitchHz);
    CHECK(12 * std::log2(highest / lowest) == doctest::Approx(1).epsilon(0.02));
  }
  SUBCASE("vibrato") {
    rig.set({{P::kLfoCents, 200}, {P::kLfoShape, wire::LfoShape::kSquare}});
    const auto [lowest, highest] = swingOf(rig, &Take::pitchHz);
    CHECK(12 * std::log2(highest / lowest) == doctest::Approx(4).epsilon(0.01));
  }
  SUBCASE("tremolo") {
    rig.set({{P::kLfoToLevel, 0.5}});
    const auto [lowest, highest] = swingOf(rig, &Take::peak);
    CHECK(lowest / highest == doctest::Approx(0.5).epsilon(0.01));
  }
  SUBCASE("wobble") {
    rig.set({{P::kLfoFilterSemis, 24}, {P::kCutoffHz, 1760}});
    const auto [lowest, highest] = swingOf(rig, &Take::peak);
    CHECK(toDb(lowest / highest) == doctest::Approx(-24).epsilon(0.02));
  }
  SUBCASE("pulse sweep") {
    rig.set({{P::kOsc1Wave, wire::Wave::kPulse}, {P::kLfoToPulse, 1}});
    const auto [lowest, highest] =
        swingOf(rig, [](const Take& take) { return take.levelAt(1760); });
    CHECK(lowest / highest == doctest::Approx(std::sin(0.05 * std::numbers::pi)).epsilon(0.01));
  }
}

}  // namespace kb::test
