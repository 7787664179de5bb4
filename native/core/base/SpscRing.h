#pragma once

#include <algorithm>
#include <atomic>
#include <bit>
#include <span>
#include <vector>

namespace kb {

// A bounded queue between one writing thread and one reading thread. Neither ever waits.
template <class Item>
class SpscRing {
 public:
  explicit SpscRing(size_t capacity) : items_(std::bit_ceil(capacity)) {}

  size_t capacity() const noexcept { return items_.size(); }

  // Writer. Items put with `stage` stay unseen until `publish`, so several arrive as one.
  size_t room() const noexcept {
    return capacity() - (staged_ - read_.load(std::memory_order_acquire));
  }
  void stage(const Item& item) noexcept { items_[staged_++ & (capacity() - 1)] = item; }
  void publish() noexcept { written_.store(staged_, std::memory_order_release); }

  bool push(const Item& item) noexcept {
    if (room() == 0) return false;
    stage(item);
    publish();
    return true;
  }

  // Reader. Calls `take` with every item published so far.
  template <class Take>
  void drain(Take take) {
    const size_t end = written_.load(std::memory_order_acquire);
    for (size_t at = read_.load(std::memory_order_relaxed); at != end; ++at) {
      take(items_[at & (capacity() - 1)]);
    }
    read_.store(end, std::memory_order_release);
  }

 private:
  std::vector<Item> items_;
  size_t staged_ = 0;
  std::atomic<size_t> written_{0}, read_{0};
};

}  // namespace kb
