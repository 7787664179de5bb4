#pragma once

#include <algorithm>
#include <bit>
#include <cstdint>
#include <cstring>
#include <span>
#include <type_traits>
#include <vector>

// Reads and writes the messages declared in src/services/AudioEngine/protocol/. Their layout is
// described in src/services/AudioEngine/wire.js.
namespace kb::wire {

using Cell = uint64_t;
using Cells = std::span<const Cell>;

constexpr size_t cellsFor(size_t bytes) { return (bytes + sizeof(Cell) - 1) / sizeof(Cell); }

template <class Field>
inline constexpr bool kIsList = requires(Field field) {
  field.size();
};

template <class Message>
size_t cellCount(const Message& message) noexcept {
  size_t count = 1;
  Message::eachField(message, [&]<class Field>(const Field& field) {
    ++count;
    if constexpr (kIsList<Field>) count += cellsFor(field.size_bytes());
  });
  return count;
}

// Calls `put` with each cell of the message. It allocates nothing.
template <class Message, class Put>
void encode(const Message& message, Put put) {
  put(Cell{Message::kId} | Cell{cellCount(message)} << 32);
  Message::eachField(message, [&]<class Field>(const Field& field) {
    if constexpr (kIsList<Field>) {
      put(std::bit_cast<Cell>(static_cast<double>(field.size())));
      const auto bytes = std::as_bytes(field);
      size_t at = 0;
      for (Cell cell; at + sizeof cell <= bytes.size(); at += sizeof cell) {
        std::memcpy(&cell, &bytes[at], sizeof cell);
        put(cell);
      }
      if (Cell cell = 0; at < bytes.size()) {
        std::memcpy(&cell, &bytes[at], bytes.size() - at);
        put(cell);
      }
    } else {
      put(std::bit_cast<Cell>(static_cast<double>(field)));
    }
  });
}

// The message's lists point into `body`, and last only as long as it does.
template <class Message>
Message decode(Cells body) noexcept {
  Message message;
  const Cell* next = body.data();
  Message::eachField(message, [&]<class Field>(Field& field) {
    const auto number = std::bit_cast<double>(*next++);
    if constexpr (kIsList<Field>) {
      field = {reinterpret_cast<typename Field::pointer>(next), static_cast<size_t>(number)};
      next += cellsFor(field.size_bytes());
    } else {
      field = static_cast<Field>(number);
    }
  });
  return message;
}

// Calls `take(id, body)` for each message in a batch.
template <class Take>
void split(Cells batch, Take take) {
  while (!batch.empty()) {
    const auto count = static_cast<size_t>(batch[0] >> 32);
    if (count == 0 || count > batch.size()) return;
    take(static_cast<uint32_t>(batch[0]), batch.subspan(1, count - 1));
    batch = batch.subspan(count);
  }
}

// Calls `take` with each message of one kind in a batch.
template <class Message, class Take>
void each(Cells batch, Take take) {
  split(batch, [&](uint32_t id, Cells body) {
    if (id == Message::kId) take(decode<Message>(body));
  });
}

template <class Handler, class Message>
concept Handles = requires(Handler& handler, const Message& message) {
  handler.handle(message);
};

// Gives a message to each handler that has a `handle` for it.
template <class Message, class Handler, class... Others>
void offer(const Message& message, Handler& handler, Others&... others) {
  if constexpr (Handles<Handler, Message>) handler.handle(message);
  if constexpr (sizeof...(others) > 0) offer(message, others...);
}

// A growing batch of messages. Not for the audio thread.
class Batch {
 public:
  template <class Message>
  Batch& add(const Message& message) {
    const size_t start = cells_.size();
    cells_.resize(start + cellCount(message));
    encode(message, [next = &cells_[start]](Cell cell) mutable { *next++ = cell; });
    return *this;
  }
  void addCell(Cell cell) { cells_.push_back(cell); }
  void append(Cells cells) { cells_.insert(cells_.end(), cells.begin(), cells.end()); }
  void clear() { cells_.clear(); }
  Cells cells() const { return cells_; }

 private:
  std::vector<Cell> cells_;
};

}  // namespace kb::wire
